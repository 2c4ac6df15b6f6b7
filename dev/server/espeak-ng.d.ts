declare module 'espeak-ng' {
  /** Runs the command line program once, on an in-memory file system. */
  export default function runEspeak(options: {
    arguments: string[];
  }): Promise<{ FS: { readFile: (path: string) => Uint8Array } }>;
}
