import { Dependencies, Injectable } from '@nestjs/common';

import { ConflictError } from '../common/api-error.js';
import { getSqlState } from '../common/database-errors.js';
import { OrganisationsRepository } from './organisations.repository.js';
import { TeamInvitationsRepository } from './team-invitations.repository.js';

const UNIQUE_VIOLATION = '23505';

const createLicenceError = () =>
  new ConflictError('licence_taken', 'A verified organisation of this type already has licenceNo');

@Injectable()
@Dependencies(OrganisationsRepository, TeamInvitationsRepository)
export class OrganisationsService {
  constructor(organisationsRepository, invitationsRepository) {
    this.organisationsRepository = organisationsRepository;
    this.invitationsRepository = invitationsRepository;
  }

  getOrganisation(organisationId) {
    return this.organisationsRepository.findOrganisation(organisationId);
  }

  listActiveJobIds(organisationId) {
    return this.organisationsRepository.listActiveJobIds(organisationId);
  }

  async createOrganisation(values) {
    await this.assertLicenceAvailable(values);
    return this.organisationsRepository.insertOrganisation(values);
  }

  async assertLicenceAvailable(organisation) {
    if (await this.organisationsRepository.isLicenceTaken(organisation)) {
      throw createLicenceError();
    }
  }

  async updateOrganisation(organisationId, values) {
    try {
      await this.organisationsRepository.updateOrganisation(organisationId, values);
    } catch (error) {
      throw getSqlState(error) === UNIQUE_VIOLATION ? createLicenceError() : error;
    }
  }

  /** Frees the licence number. Approving or reinstating an admin verifies the organisation again. */
  async deactivateOrganisation(organisationId) {
    await this.updateOrganisation(organisationId, { status: 'pending' });
    await this.invitationsRepository.closeOrganisationInvitations(organisationId);
  }
}
