import type { DomainContract } from '../api/contract'

export const adsContract = {} satisfies DomainContract
