export interface SeedAccount {
	id: string
	email: string
	name: string
	description: string
	/** Base64. The dev entry hands it in, so that the seeded conversations decrypt on any device. Staff register no key. */
	deviceSecretKey: string
}

/** The test logins. All people are fictional. */
export const SEED_ACCOUNTS = {
	surgeon: {
		id: '4d6f0075-cd5a-44cc-84d9-f2318864aaa2',
		email: 'seoyeon@example.com',
		name: 'Kim Seoyeon',
		description: 'Doctor, surgery',
		deviceSecretKey: 'hmqT0rpQZeixtie4MRVYLiO5x3xF4vdqSuYdy1YPEJE='
	},
	internist: {
		id: 'bb8be6a6-061a-47c1-8ee0-04a13ef64b1c',
		email: 'jiho@example.com',
		name: 'Park Jiho',
		description: 'Doctor, internal medicine',
		deviceSecretKey: 'Pk/PkUo7JQrTxXhZU3xMrfSTM/gQaYQNCHrXTTaBhmM='
	},
	student: {
		id: 'aa2bbacc-4512-436d-b014-780102f320ea',
		email: 'subin@example.com',
		name: 'Jung Subin',
		description: 'Medical student',
		deviceSecretKey: 'zO2gDXyclQCpfPCYE3QJlZuWGacqrktWs7TMPajHGjE='
	},
	recruiter: {
		id: 'cb9e3bdc-169e-463e-a7b1-f7541f1d0ae2',
		email: 'minjun@example.com',
		name: 'Kang Minjun',
		description: 'Doctor with recruiter rights',
		deviceSecretKey: 'G8t1oSOitqm72aWg1PBH1lc1sy4LAaSHeITTpmqVP7c='
	},
	staff: {
		id: '16074255-9623-4345-b7fc-5b4af858522d',
		email: 'staff@example.com',
		name: 'Noh Miyoung',
		description: 'Hospital staff, recruiting only',
		deviceSecretKey: '3liF5W2enNSG+yHsLITFpu8t5J5mOZmTarNjvKs1RyM='
	},
	moderator: {
		id: 'a4121029-f9bb-4bfe-a2d2-571d09a4f427',
		email: 'moderator@example.com',
		name: 'Yoon Haeun',
		description: 'Doctor and moderator',
		deviceSecretKey: 'kYkErRolqif5eFoi++0FXvVLCey11LBdSw4Grf3gCeU='
	},
	pediatrician: {
		id: 'c15277f6-40fa-4a31-ad01-7cc781827e2d',
		email: 'hana@example.com',
		name: 'Lee Hana',
		description: 'Doctor, pediatrics',
		deviceSecretKey: 'dkQFG+9fflqUQrzhyDUvVqdQRuY/lrbNBVLOeN1Wjrc='
	},
	resident: {
		id: 'c7fb4d3f-822d-4560-ac96-aa61ce712015',
		email: 'doyun@example.com',
		name: 'Choi Doyun',
		description: 'Resident, surgery',
		deviceSecretKey: 'qfIIEkMZOV1sM7YM9+NbWT+usE4nDD+LkTJnV51ZGZ8='
	},
	radiologist: {
		id: '2315803a-4771-4251-9b77-697ce342d338',
		email: 'yuna@example.com',
		name: 'Han Yuna',
		description: 'Doctor, radiology',
		deviceSecretKey: 'U1IXy4ecmXSmqpZ+K99XvXQ8VROJVbzSVADABGZsM1A='
	},
	pending: {
		id: '6899fc73-ac6a-4c40-b132-9b677f23c0c3',
		email: 'pending@example.com',
		name: 'Oh Seojun',
		description: 'Waiting for review',
		deviceSecretKey: 'cPHmn3VjbgsVvQ9ikrXCM+IXbD0Xzg9ujZtmPXUuX6Y='
	},
	rejected: {
		id: '8d737e04-826f-4272-9b88-4b52883ef055',
		email: 'rejected@example.com',
		name: 'Bae Jiwoo',
		description: 'Registration rejected',
		deviceSecretKey: '7lQ2HknmLBtyo5ADmc6MjZS6ymDHjv9z/O8+hioSx/M='
	}
} satisfies Record<string, SeedAccount>
