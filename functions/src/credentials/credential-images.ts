import type { Credential } from '@core/credentials/credential'

export function getCredentialImagePaths({
	imagePath,
	certificateImagePath
}: Pick<Credential, 'imagePath' | 'certificateImagePath'>): string[] {
	return [imagePath, certificateImagePath].filter(path => path !== null)
}
