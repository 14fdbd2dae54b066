declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_AGENT_DOWNLOAD_URL?: string;
  }
}
