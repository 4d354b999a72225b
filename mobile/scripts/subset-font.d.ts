declare module 'subset-font' {
  interface SubsetOptions {
    noHinting?: boolean;
    noLayoutClosure?: boolean;
    notdefOutline?: boolean;
    dropTables?: string[];
  }

  export default function subsetFont(font: Buffer, characters: string, options: SubsetOptions): Promise<Buffer>;
}
