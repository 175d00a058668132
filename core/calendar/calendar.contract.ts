import type { DomainContract } from '../api/contract'

export const calendarContract = {} satisfies DomainContract
