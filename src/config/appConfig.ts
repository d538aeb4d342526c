/** Build-time values that an entry point hands to `App`. */
export interface AppConfig {
  /** Offered on Welcome until the user enters another address. May be empty. */
  defaultServerUrl: string;
  /** Permits `http://` server addresses. False in release builds. */
  allowsInsecureServer: boolean;
}
