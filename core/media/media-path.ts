import { z } from 'zod'

/** `<purpose>/<random id>`. A path never holds a user id. */
export const mediaPathSchema = z.string().regex(/^[a-z]+\/[A-Za-z0-9][\w-]{0,99}$/)
