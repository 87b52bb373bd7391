import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const RELEASE_PROFILE = 'production';

const releaseSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().regex(/^[\w-]+$/),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().regex(/^[a-z][a-z0-9-]{5,29}$/),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().regex(/^1:\d+:\w+:\w+$/),
  EXPO_PUBLIC_SYNC_EMAIL_DOMAIN: z.string().regex(z.regexes.domain, 'Expected a domain name'),
  EXPO_PUBLIC_PRIVACY_POLICY_URL: z.url({ protocol: /^https$/ }),
});

/**
 * Throws if one of `variables` is malformed. The release profile also requires every variable and
 * the google-services files. An empty value counts as unset.
 */
export function validateEnvironment(
  variables: Readonly<Record<string, string | undefined>>,
  hasGoogleServicesFiles: boolean,
): void {
  const isRelease = variables.EAS_BUILD_PROFILE === RELEASE_PROFILE;
  const schema = isRelease ? releaseSchema : releaseSchema.partial();
  const { error } = schema.safeParse(pickBy(variables, (value) => value !== ''));
  if (error) throw new Error(`Invalid environment (see .env.example):\n${z.prettifyError(error)}`);

  if (isRelease && !hasGoogleServicesFiles) {
    throw new Error(
      `GOOGLE_SERVICES_JSON and GOOGLE_SERVICE_INFO_PLIST must be paths of existing files when EAS_BUILD_PROFILE is ${RELEASE_PROFILE}`,
    );
  }
}
