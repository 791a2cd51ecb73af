import { Dependencies, Injectable } from '@nestjs/common';

import { FieldError } from '../common/api-error.js';
import { LocalitiesRepository } from './localities.repository.js';
import { isInNewZealand } from './service-area.js';

function assertInNewZealand(point, field) {
  if (!isInNewZealand(point)) {
    throw new FieldError(field, `${field} is outside New Zealand`, 'outside_new_zealand');
  }
}

@Injectable()
@Dependencies(LocalitiesRepository)
export class LocalitiesService {
  constructor(localitiesRepository) {
    this.localitiesRepository = localitiesRepository;
  }

  /** Returns the location columns for the point in the request's `field`. */
  async resolveLocation(point, field) {
    assertInNewZealand(point, field);
    const [{ name, region }] = await this.localitiesRepository.listNearest(point, 1);
    return { ...point, localityName: name, region };
  }
}
