import { distance as countEdits } from 'fastest-levenshtein';

import { findRegionName } from './regions.js';
import { listSearchKeys, splitWords } from './search-keys.js';

// How well a name fits, best first. A typing error ranks at MISSPELT plus its number of edits.
const Rank = { NAME: 0, ALIAS: 1, NAME_START: 2, NAME_PART: 3, MISSPELT: 4, WITHIN_QUERY: 7 };
const PARTIAL_RANKS = [Rank.NAME_START, Rank.NAME_PART, Rank.WITHIN_QUERY];

const MIN_PARTIAL_LENGTH = 4;
// Swapping two letters counts as two edits.
const MAX_EDIT_COUNT = 2;
const MAX_TOWN_WORD_COUNT = 3;
// About 20 km: how far from a town's centre its name still describes a suburb.
const TOWN_SPAN_DEGREES = 0.2;
const COUNTRY_SUFFIX = /[\s,]+(nz|new zealand|aotearoa)\s*$/i;

const someKeyPair = (leftKeys, rightKeys, predicate) =>
  leftKeys.some((left) => rightKeys.some((right) => predicate(left, right)));
const isEqual = (left, right) => left === right;
const startsWith = (text, start) => text.startsWith(start);
const containsPart = (text, part) => part.length >= MIN_PARTIAL_LENGTH && text.includes(part);

function rankName({ nameKeys, aliasKeys }, queryKeys) {
  if (someKeyPair(nameKeys, queryKeys, isEqual)) {
    return Rank.NAME;
  }
  if (someKeyPair(aliasKeys, queryKeys, isEqual)) {
    return Rank.ALIAS;
  }
  if (someKeyPair(nameKeys, queryKeys, startsWith)) {
    return Rank.NAME_START;
  }
  if (someKeyPair(nameKeys, queryKeys, containsPart)) {
    return Rank.NAME_PART;
  }
  for (let editCount = 1; editCount <= MAX_EDIT_COUNT; editCount += 1) {
    const isMisspelling = (name, query) =>
      query.length >= MIN_PARTIAL_LENGTH + editCount - 1 &&
      Math.abs(name.length - query.length) <= editCount &&
      countEdits(name, query) === editCount;
    if (someKeyPair(nameKeys, queryKeys, isMisspelling)) {
      return Rank.MISSPELT + editCount;
    }
  }
  return someKeyPair(queryKeys, nameKeys, containsPart) ? Rank.WITHIN_QUERY : null;
}

const measureSpanDegrees = (from, to) => Math.hypot(from.lat - to.lat, from.lng - to.lng);

const splitParts = (text) => text.split(',').filter((part) => splitWords(part).length > 0);

/** Every way to read `text` as `[suburb, town]`: at its commas, or else before its last words. */
function listSuburbTownPairs(text) {
  const parts = splitParts(text);
  if (parts.length > 1) {
    return parts.slice(1).map((town, index) => [parts[index], town]);
  }
  const words = splitWords(text);
  return words
    .map((_, index) => [words.slice(0, index).join(' '), words.slice(index).join(' ')])
    .slice(1)
    .slice(-MAX_TOWN_WORD_COUNT);
}

/** Searches the suburb list in memory. It holds a few thousand rows. */
export class LocalityIndex {
  constructor(localities) {
    this.entries = localities.map((locality) => ({
      locality,
      nameKeys: listSearchKeys(locality.name),
      aliasKeys: locality.alternateNames.flatMap(listSearchKeys),
      areaKeys: [locality.city, locality.district, locality.region]
        .filter(Boolean)
        .flatMap(listSearchKeys),
    }));
  }

  /** Returns localities best first, each with how it matched: `name`, `similar` or `nearby`. */
  searchLocalities(query) {
    const text = query.replace(COUNTRY_SUFFIX, '');
    const pairs = listSuburbTownPairs(text);
    const wholeHits = splitParts(text).length > 1 ? [] : this.#searchNames(text);
    const townHits = pairs
      .flatMap(([suburb, town]) => this.#searchInTown(suburb, town))
      .sort((left, right) => left.rank - right.rank);

    const nameHits = [...wholeHits, ...townHits].filter(({ rank }) => rank < Rank.MISSPELT);
    if (nameHits.length > 0) {
      return labelHits({ name: nameHits });
    }
    return labelHits({
      similar: [
        ...townHits,
        ...wholeHits.filter(({ rank }) => rank < Rank.WITHIN_QUERY),
        ...pairs.flatMap(([suburb, town]) => this.#searchBeyondTown(suburb, town)),
      ],
      nearby: [...pairs.flatMap(([, town]) => this.#listAroundTown(town)), ...wholeHits],
    });
  }

  #searchNames(text) {
    const queryKeys = listSearchKeys(text);
    return this.entries
      .map((entry) => ({ entry, rank: rankName(entry, queryKeys) }))
      .filter(({ rank }) => rank !== null)
      .map(({ entry, rank }) => ({ ...entry, rank }))
      .sort(
        (left, right) =>
          left.rank - right.rank || right.locality.population - left.locality.population,
      );
  }

  /** "Northland" means that region, not the suburb of Wellington. */
  #findTown(text) {
    const region = findRegionName(text);
    return this.#searchNames(text).find(
      ({ rank, locality }) =>
        !PARTIAL_RANKS.includes(rank) && (!region || locality.region === region),
    )?.locality;
  }

  /** A rural address names a postal town that can be far from the locality. */
  #searchBeyondTown(suburbText, townText) {
    const region = this.#findTown(townText)?.region ?? findRegionName(townText);
    return this.#searchNames(suburbText).filter(
      ({ rank, locality }) => rank === Rank.NAME && (!region || locality.region === region),
    );
  }

  #searchInTown(suburbText, townText) {
    const town = this.#findTown(townText);
    const townKeys = listSearchKeys(townText);
    const hits = this.#searchNames(suburbText);
    return [
      ...hits.filter(
        ({ locality }) => town && measureSpanDegrees(locality, town) <= TOWN_SPAN_DEGREES,
      ),
      ...hits.filter(({ areaKeys }) => someKeyPair(areaKeys, townKeys, startsWith)),
    ];
  }

  #listAroundTown(townText) {
    const town = this.#findTown(townText);
    if (!town) {
      return [];
    }
    return this.entries
      .map(({ locality }) => ({ locality, span: measureSpanDegrees(locality, town) }))
      .filter(({ span }) => span <= TOWN_SPAN_DEGREES)
      .sort((left, right) => left.span - right.span);
  }
}

/** Flattens `hitsByMatch` in order, keeping the first occurrence of each locality. */
function labelHits(hitsByMatch) {
  const resultsById = new Map();
  for (const [match, hits] of Object.entries(hitsByMatch)) {
    for (const { locality } of hits) {
      if (!resultsById.has(locality.id)) {
        resultsById.set(locality.id, { ...locality, match });
      }
    }
  }
  return [...resultsById.values()];
}
