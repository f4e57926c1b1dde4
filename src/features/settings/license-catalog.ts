export interface LicensedWork {
  name: string;
  license: string;
  /** The copyright lines, or a credit for a work that has no licence text. */
  notice: string;
  /** An index into `LicenseCatalog.texts`, which works with the same terms share. */
  textIndex: number | null;
}

/** The content of licenses.generated.json, which scripts/generate-licenses.ts writes. */
export interface LicenseCatalog {
  sections: { title: string; works: LicensedWork[] }[];
  texts: string[];
}
