import { z } from 'zod';

/** Paths in a source map start at the project root. */
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|scripts|e2e)\/|^(?!.*node_modules\/).*\.test\.tsx?$|node_modules\/(espeak-ng|firebase-admin|openai)\//;

const FORBIDDEN_ANDROID_PERMISSION_PATTERN = /RECORD_AUDIO|MICROPHONE|LOCATION|CONTACTS|GET_ACCOUNTS/;
const FORBIDDEN_IOS_KEY_PATTERN = /^NS(Microphone|Location|Contacts).*UsageDescription$/;

/** The part of `expo config --type introspect` that declares permissions. */
export const nativeConfigSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
      android: z.object({
        manifest: z.object({
          manifest: z.object({
            'uses-permission': z.array(
              z.object({ $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }) }),
            ),
          }),
        }),
      }),
    }),
  }),
});

export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
}

export function findForbiddenPermissions(config: z.infer<typeof nativeConfigSchema>): string[] {
  const { ios, android } = config._internal.modResults;
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);
  return [
    ...androidPermissions.filter((permission) => FORBIDDEN_ANDROID_PERMISSION_PATTERN.test(permission)),
    ...Object.keys(ios.infoPlist).filter((key) => FORBIDDEN_IOS_KEY_PATTERN.test(key)),
  ];
}
