/** The build of pngjs that needs no Node modules ships without types. */
declare module 'pngjs/browser' {
  export class PNG {
    static sync: {
      write(png: PNG, options: { colorType: number; filterType: number; deflateLevel: number }): Uint8Array;
    };
    parse(bytes: Uint8Array, done: (error: Error | null, png: PNG) => void): void;
  }
}
