import { readFileSync } from 'node:fs';

import { normalizeSearchText, type Region } from '@nearpost/domain';

/**
 * Each value holds a region's GeoNames alternate names, separated by "|". docs/api.md describes their source.
 * The file is read rather than imported, because tsx's transformation of an import takes megabytes more memory.
 */
const alternateNamesByRegionId: Record<string, string> = JSON.parse(
  readFileSync(new URL('./alternateNames.json', import.meta.url), 'utf8'),
);

/** In both texts a space surrounds every word, so that `includes` can match a word boundary. */
type SearchEntry = {
  region: Region;
  /** The name and the country, such as " munich germany ". */
  displayText: string;
  /** Such as "| munchen | monaco di baviera |". One string takes less memory than an array. */
  alternateText: string;
};

/** Also ignores the punctuation of names such as "St. Louis" and "Stoke-on-Trent". */
function normalizeRegionText(text: string): string {
  return normalizeSearchText(text.replaceAll('.', '').replace(/[,-]/g, ' '));
}

export function buildSearchEntry(region: Region): SearchEntry {
  const alternateNames = normalizeRegionText(alternateNamesByRegionId[region.id] ?? '').split('|');
  return {
    region,
    displayText: ` ${normalizeRegionText(`${region.name} ${region.countryName}`)} `,
    alternateText: `| ${alternateNames.join(' | ')} |`,
  };
}

/** `word` can be any part of the name or country, but only the start of a word of an alternate name. */
function containsWord({ displayText, alternateText }: SearchEntry, word: string): boolean {
  return displayText.includes(word) || alternateText.includes(` ${word}`);
}

/**
 * A lower rank is listed first. Alternate names include nicknames and historic names, such as "Victoria"
 * for Hong Kong, so even a whole one outranks only a partial word, as "Roma" does "Romania".
 */
function computeRank({ displayText, alternateText }: SearchEntry, searchText: string): number {
  if (displayText.startsWith(` ${searchText}`)) return 0;
  if (displayText.includes(` ${searchText} `)) return 1;
  if (alternateText.includes(`| ${searchText} |`)) return 2;
  if (searchText.split(' ').every((word) => displayText.includes(word))) return 3;
  return 4;
}

/** Returns the regions that contain every word of `query`, by rank and then in the order of `entries`. */
export function filterByText(entries: SearchEntry[], query: string): Region[] {
  const searchText = normalizeRegionText(query);
  const words = searchText.split(' ');
  return entries
    .filter((entry) => words.every((word) => containsWord(entry, word)))
    .map((entry) => ({ region: entry.region, rank: computeRank(entry, searchText) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ region }) => region);
}
