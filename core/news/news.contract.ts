import type { DomainContract } from '../api/contract'

export const newsContract = {} satisfies DomainContract
