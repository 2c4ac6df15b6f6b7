declare module 'hanzi' {
  type Definition = { traditional: string; simplified: string; pinyin: string; definition: string };

  const hanzi: {
    start(): void;
    definitionLookup(word: string, scriptType: 's' | 't'): Definition[] | undefined;
    /** Depth 1 gives the direct components, depth 2 the radicals. */
    decompose(character: string, depth: 1 | 2): { components: string[] };
    getCharacterInFrequencyListByPosition(position: number): { character: string };
  };
  export default hanzi;
}
