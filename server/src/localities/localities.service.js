import { Dependencies, Injectable } from '@nestjs/common';

import { FieldError } from '../common/api-error.js';
import { LocalitiesRepository } from './localities.repository.js';
import { LocalityIndex } from './locality-index.js';
import { isInNewZealand } from './service-area.js';

function assertInNewZealand(point, field) {
  if (!isInNewZealand(point)) {
    throw new FieldError(field, `${field} is outside New Zealand`, 'outside_new_zealand');
  }
}

const presentLocality = ({ name, city, district, region, lat, lng, match }) => ({
  name,
  area: [city, district].find((area) => area && area !== name) ?? null,
  region,
  point: { lat, lng },
  match,
});

@Injectable()
@Dependencies(LocalitiesRepository)
export class LocalitiesService {
  #cache;

  constructor(localitiesRepository) {
    this.localitiesRepository = localitiesRepository;
  }

  /** Results are ranked rather than sorted by a key, so `cursor` is an offset. */
  async listLocalities({ query, lat, lng, cursor, limit }) {
    const endIndex = cursor + limit;
    const results =
      query === undefined
        ? await this.#listNearest({ lat, lng }, endIndex + 1)
        : (await this.#getIndex()).searchLocalities(query);
    return {
      items: results.slice(cursor, endIndex).map(presentLocality),
      nextCursor: results.length > endIndex ? String(endIndex) : null,
    };
  }

  /** Returns the location columns for the point in the request's `field`. */
  async resolveLocation(point, field) {
    assertInNewZealand(point, field);
    const [{ name, region }] = await this.localitiesRepository.listNearest(point, 1);
    return { ...point, localityName: name, region };
  }

  async #listNearest(point, limit) {
    if (point.lat === undefined || point.lng === undefined) {
      throw new FieldError('query', 'Expected query, or both lat and lng');
    }
    assertInNewZealand(point, 'lat');
    const localities = await this.localitiesRepository.listNearest(point, limit);
    return localities.map((locality) => ({ ...locality, match: 'nearby' }));
  }

  /** An import gives every row a new id, which is how a running server notices it. */
  async #getIndex() {
    const maxId = await this.localitiesRepository.getMaxId();
    if (this.#cache?.maxId !== maxId) {
      this.#cache = { maxId, index: new LocalityIndex(await this.localitiesRepository.listAll()) };
    }
    return this.#cache.index;
  }
}
