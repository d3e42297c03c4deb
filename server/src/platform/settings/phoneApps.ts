import * as z from 'zod';

const FINGERPRINT_PATTERN = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;

export const phoneAppSettingsSchema = z.object({
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be a team id of ten capitals and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform(text =>
      text.split(',').map(fingerprint => fingerprint.trim().toUpperCase()),
    )
    .refine(
      fingerprints =>
        fingerprints.every(fingerprint =>
          FINGERPRINT_PATTERN.test(fingerprint),
        ),
      'must be comma-separated SHA-256 fingerprints, as keytool prints them',
    )
    .default([]),
});
