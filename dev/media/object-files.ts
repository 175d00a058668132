import { mkdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { mediaPathSchema } from '@core/media/media-path'

/** Throws for a `path` that could lead outside `directory`. */
export function getObjectFilePath(directory: string, path: string): string {
	return join(directory, mediaPathSchema.parse(path))
}

/** With `flag: 'wx'` it rejects with `EEXIST` instead of overwriting. */
export async function writeObjectFile(
	filePath: string,
	bytes: Uint8Array,
	flag: 'w' | 'wx' = 'w'
): Promise<void> {
	await mkdir(dirname(filePath), { recursive: true })
	await writeFile(filePath, bytes, { flag })
}
