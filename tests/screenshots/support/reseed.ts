import { resetToSeed } from '@dev/backend/reset-to-seed'

void resetToSeed().then(() => process.exit())
