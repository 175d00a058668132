import { LIMITS } from '../limits'
import { createLineSchema, createTextSchema } from '../text/text.schema'

export const groupTitleSchema = createLineSchema({ max: LIMITS.groupTitleLength })

export const messageTextSchema = createTextSchema({ max: LIMITS.messageTextLength })

export const captionSchema = createTextSchema({ min: 0, max: LIMITS.messageTextLength })
