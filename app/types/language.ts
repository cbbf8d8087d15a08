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

/** What the server's engines can do with one language. */
export interface LanguageSupport {
  canTranscribe: boolean;
  canTranslate: boolean;
  canSpeak: boolean;
  /** Speech in this language is often recognized incorrectly. */
  isExperimental: boolean;
}
