import { Dependencies, Injectable } from '@nestjs/common';

import { FieldError } from '../common/api-error.js';
import { computeKeyedHash, isEqualInConstantTime } from '../common/hashing.js';
import { SETTINGS } from '../config/settings.js';

/** Emails link to this server, because mail clients drop links with a custom scheme. */
@Injectable()
@Dependencies(SETTINGS)
export class EmailLinks {
  constructor(settings) {
    this.publicUrl = settings.PUBLIC_URL;
    this.secret = settings.APP_SECRET;
  }

  getAppUrl() {
    return `${this.publicUrl}/open`;
  }

  getJobUrl(jobId) {
    return `${this.publicUrl}/open/jobs/${jobId}`;
  }

  getUnsubscribeUrl(userId) {
    return `${this.publicUrl}/unsubscribe?token=${this.#createUnsubscribeToken(userId)}`;
  }

  /** Returns the id of the user that `token` was made for. */
  verifyUnsubscribeToken(token) {
    const [userId] = token.split('.');
    if (!isEqualInConstantTime(token, this.#createUnsubscribeToken(userId))) {
      throw new FieldError('token', 'token has an invalid signature');
    }
    return userId;
  }

  #createUnsubscribeToken(userId) {
    return `${userId}.${computeKeyedHash(this.secret, 'unsubscribe', userId)}`;
  }
}
