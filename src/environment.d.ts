declare namespace NodeJS {
  interface ProcessEnv {
    /** metro.config.js refuses to bundle the production entry unless this is an HTTPS URL. */
    EXPO_PUBLIC_API_URL: string;
  }
}
