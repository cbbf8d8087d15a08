/** One of the 84 bundled regional options. */
export interface LanguageOption {
  /** BCP-47 code, for example "pt-BR". */
  code: string;
  languageName: string;
  regionName: string;
  nativeName: string;
  isRightToLeft: boolean;
  ttsSupported: boolean;
}
