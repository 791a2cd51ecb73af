import { Bind, Controller, Dependencies, Get, Post, Query, Res } from '@nestjs/common';

import { Access } from '../common/access.js';
import { Endpoint, IdParams } from '../common/decorators.js';
import { renderHtml } from '../mail/layout.js';
import { EmailLinks } from './email-links.js';
import { InboxService } from './inbox.service.js';
import { unsubscribeQuerySchema } from './notifications.schemas.js';

const APP_URL = 'fantail://';

const PageEndpoint = (summary) =>
  Endpoint({ summary, access: Access.PUBLIC, contentType: 'text/html' });

/** The web pages that links in emails lead to. */
@Controller()
@Dependencies(EmailLinks, InboxService)
export class EmailLinksController {
  constructor(emailLinks, inboxService) {
    this.emailLinks = emailLinks;
    this.inboxService = inboxService;
  }

  @Get('open')
  @PageEndpoint('Open the app')
  @Bind(Res({ passthrough: true }))
  openApp(response) {
    return this.#renderOpenAppPage(response, APP_URL);
  }

  @Get('open/jobs/:id')
  @PageEndpoint('Open a job in the app')
  @Bind(IdParams(), Res({ passthrough: true }))
  openJob({ id }, response) {
    return this.#renderOpenAppPage(response, `${APP_URL}jobs/${id}`);
  }

  // Changes nothing, because mail scanners follow links.
  @Get('unsubscribe')
  @PageEndpoint('Ask whether to stop new job emails')
  @Bind(Query({ schema: unsubscribeQuerySchema }))
  getUnsubscribePage({ token }) {
    const url = this.emailLinks.getUnsubscribeUrl(this.emailLinks.verifyUnsubscribeToken(token));
    return this.#renderPage({
      heading: 'Stop new job emails?',
      paragraphs: [
        'You’ll still see new jobs in Fantail, and hear about invitations and bookings.',
      ],
      action: { label: 'Stop new job emails', url, method: 'post' },
    });
  }

  @Post('unsubscribe')
  @PageEndpoint('Stop new job emails (RFC 8058 one-click)')
  @Bind(Query({ schema: unsubscribeQuerySchema }))
  async unsubscribeFromNewJobs({ token }) {
    await this.inboxService.unsubscribeFromNewJobs(this.emailLinks.verifyUnsubscribeToken(token));
    return this.#renderPage({
      heading: 'New job emails are off',
      paragraphs: ['You can turn them back on from your profile in Fantail.'],
      action: { label: 'Open Fantail', url: APP_URL },
    });
  }

  #renderOpenAppPage(response, url) {
    response.set('Refresh', `0; url=${url}`);
    return this.#renderPage({
      heading: 'Opening Fantail',
      paragraphs: ['If nothing happens, tap the button on a phone that has Fantail installed.'],
      action: { label: 'Open Fantail', url },
    });
  }

  #renderPage(content) {
    return renderHtml(content, this.emailLinks.publicUrl);
  }
}
