import type { User } from '../account/user'

export type UserIdentity = Pick<User, 'id' | 'name' | 'email'>
