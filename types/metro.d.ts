/** Metro's `import()` that only fetches the module's bundle. */
declare function __prefetchImport(path: string): void;
