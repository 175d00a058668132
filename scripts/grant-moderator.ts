import { initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'

import { emailSchema } from '@core/text/text.schema'

import { appointModerator } from '@functions/members/appoint-moderator'

const USAGE = 'Usage: GOOGLE_CLOUD_PROJECT=<project id> npm run grant-moderator -- <email>'

/** Authenticates with Application Default Credentials: `gcloud auth application-default login`. */
async function main(): Promise<void> {
	const [address = ''] = process.argv.slice(2)
	const email = emailSchema.safeParse(address).data
	const projectId = process.env.GOOGLE_CLOUD_PROJECT
	if (!email) throw new Error(`email is "${address}"; expected an e-mail address\n${USAGE}`)
	if (!projectId) throw new Error(`GOOGLE_CLOUD_PROJECT is not set\n${USAGE}`)

	const firestore = getFirestore(initializeApp({ projectId }))
	await appointModerator({ firestore, getTime: Date.now }, email)
	console.log(`${email} is a moderator of ${projectId}.`)
}

main().catch((error: Error) => {
	console.error(error.message)
	process.exitCode = 1
})
