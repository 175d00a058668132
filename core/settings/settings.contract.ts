import type { DomainContract } from '../api/contract'

export const settingsContract = {} satisfies DomainContract
