export const defaultExclusionKeywords: readonly string[] = [
  ...['electrical', 'electrician', 'wiring', 'rewire', 'rewiring'],
  ...['plumbing', 'plumber', 'unclog', 'leaking tap', 'leaking pipe'],
  ...['carpentry', 'carpenter', 'welding', 'specialist repair', 'gas leak'],
  ...['deep clean', 'deep cleaning', 'professional cleaning', 'pest control'],
  ...['medical care', 'nursing', 'injection', 'wound dressing', 'physiotherapy'],
  ...['personal care', 'bathing', 'diaper change', 'babysitting'],
  ...['house moving', 'move house', 'house shifting', 'full move', 'full packing', 'packers and movers'],
];

/** Marks count as letters, since Indic scripts write vowels with them. */
function spacedWords(text: string): string {
  const words =
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return ` ${words.join(' ')} `;
}

/** The keywords that stand in the text as whole words, in any letter case. */
export function matchExclusions(text: string, keywords: readonly string[]): string[] {
  const words = spacedWords(text);
  return keywords.filter((keyword) => words.includes(spacedWords(keyword)) && keyword.trim() !== '');
}
