import { z } from 'zod';

import { ACCENTS, THEME_MODES } from '@/domain/preferences';
import { isSecureUrl } from '@/domain/web-address';

const idSchema = z.string().min(1);
const secureUrlSchema = z.string().refine((url) => URL.canParse(url) && isSecureUrl(new URL(url)));
const optionalTextSchema = z.string().nullable().default(null);

/** Anything but an explicit `false` needs approval. */
const mutatingSchema = z.boolean().catch(true);

export const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export const statusSchema = z.object({
  siteName: z.string().default(''),
  cmsVersion: z.string(),
  pluginVersion: z.string(),
  user: z.object({ name: z.string(), role: z.string() }),
});

export const modelListSchema = z.array(
  z.object({
    id: idSchema,
    provider: z.string(),
    name: z.string(),
    supportsImages: z.boolean().default(false),
    supportsVision: z.boolean().default(false),
    supportsTools: z.boolean().default(false),
  }),
);

export const toolListSchema = z.array(
  z.object({
    name: idSchema,
    description: z.string().default(''),
    mutating: mutatingSchema,
    isDestructive: z.boolean().default(false),
    unavailableReason: optionalTextSchema,
  }),
);

export const extensionListSchema = z.array(
  z.object({
    id: idSchema,
    type: z.enum(['knowledgeBase', 'mcpServer', 'function']),
    name: z.string(),
    description: z.string().default(''),
    unavailableReason: optionalTextSchema,
    exclusiveGroup: optionalTextSchema,
  }),
);

export const uploadSchema = z.object({ id: idSchema, url: secureUrlSchema });

export const mediaListSchema = z.object({ ids: z.array(z.string()) });

export const postSchema = z.object({
  id: z.number(),
  title: z.string(),
  content: z.string(),
  excerpt: z.string(),
  slug: z.string(),
  status: z.string(),
  url: z.string(),
  modifiedAt: z.string(),
});

/** A value that this version does not know counts as absent. */
export const preferencesSchema = z.object({
  theme: z.enum(THEME_MODES).optional().catch(undefined),
  accent: z.enum(ACCENTS).optional().catch(undefined),
});

const outcomeSchema = z.object({
  status: z.enum(['done', 'failed']),
  result: z.json().default(null),
  isPartial: z.boolean().default(false),
  undoRef: optionalTextSchema,
});

export const jobSchema = z.object({ outcome: outcomeSchema.nullable() });

export const successSchema = z.object({ success: z.literal(true) });

export const deltaSchema = z
  .object({ text: z.string(), reasoning: z.string(), status: z.string() })
  .partial()
  .refine((delta) => Object.keys(delta).length > 0);

export const doneSchema = z
  .object({ imageUrls: z.array(secureUrlSchema), remoteId: z.string() })
  .partial()
  .default({});

export const toolRequestSchema = z.object({
  callId: idSchema,
  tool: idSchema,
  args: z.record(z.string(), z.json()),
  mutating: mutatingSchema,
});

export const toolResultSchema = outcomeSchema.extend({ callId: idSchema });
