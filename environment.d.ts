// Expo types every undeclared environment variable as `any`. docs/development.md describes these.
declare namespace NodeJS {
  interface ProcessEnv {
    APP_VARIANT?: string;
    CHROMIUM_PATH?: string;
    E2E_APP_URL?: string;
    E2E_CONTROL_URL?: string;
    E2E_PORT?: string;
    EXPO_OFFLINE?: string;
    EXPO_PUBLIC_API_PORT?: string;
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_HAS_FAULT_PROXY?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
    EXPO_UNSTABLE_HEADLESS?: string;
    GOOGLE_SERVICES_JSON?: string;
    METRO_PORT?: string;
    PORT?: string;
    SENTRY_AUTH_TOKEN?: string;
  }
}
