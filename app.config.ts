import type { ExpoConfig } from 'expo/config'
import { withGradleProperties, withMainActivity } from 'expo/config-plugins'

const APPLICATION_ID = 'kr.wardroom.app'
const PRIMARY_COLOR = '#7C42F0'
const LIGHT_BACKGROUND_COLOR = '#F6F5FA'
const DARK_BACKGROUND_COLOR = '#161320'
const ASYNC_STORAGE_SIZE_MB = 200
const SUPER_ON_CREATE_CALL = 'super.onCreate(null)'
const DISABLE_RECENTS_PREVIEW_STATEMENT =
	'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)'

const PERMISSION_TEXTS = {
	en: {
		camera: 'Wardroom uses the camera to photograph your credential and to take photos you share.',
		photos: 'Wardroom opens your photos so you can choose a credential or a photo to share.',
		calendar: 'Wardroom adds the events and deadlines you choose to your calendar.',
		faceId: 'Wardroom uses Face ID to unlock the app.'
	},
	ko: {
		camera: '인증 서류와 공유할 사진을 촬영하기 위해 카메라를 사용합니다.',
		photos: '인증 서류나 공유할 사진을 선택하기 위해 사진 보관함에 접근합니다.',
		calendar: '선택한 일정과 마감일을 추가하기 위해 캘린더에 접근합니다.',
		faceId: '앱 잠금을 해제하기 위해 Face ID를 사용합니다.'
	}
}

function getUsageDescriptions(texts: typeof PERMISSION_TEXTS.en): Record<string, string> {
	return {
		NSCameraUsageDescription: texts.camera,
		NSPhotoLibraryUsageDescription: texts.photos,
		NSCalendarsUsageDescription: texts.calendar,
		NSCalendarsFullAccessUsageDescription: texts.calendar,
		NSCalendarsWriteOnlyAccessUsageDescription: texts.calendar,
		NSFaceIDUsageDescription: texts.faceId
	}
}

/** Android's default of 6 MB is too small for the encrypted caches and the outbox. */
function withAsyncStorageSize(expoConfig: ExpoConfig): ExpoConfig {
	return withGradleProperties(expoConfig, gradleConfig => {
		gradleConfig.modResults.push({
			type: 'property',
			key: 'AsyncStorage_db_size_in_MB',
			value: String(ASYNC_STORAGE_SIZE_MB)
		})
		return gradleConfig
	})
}

/**
 * Android captures the app switcher's preview before React Native can draw the privacy cover.
 * From Android 13 the preview can be turned off while screenshots stay possible.
 */
function withoutRecentsPreview(expoConfig: ExpoConfig): ExpoConfig {
	return withMainActivity(expoConfig, activityConfig => {
		const activity = activityConfig.modResults
		if (!activity.contents.includes(SUPER_ON_CREATE_CALL))
			throw new Error(`MainActivity does not contain "${SUPER_ON_CREATE_CALL}"`)
		if (!activity.contents.includes(DISABLE_RECENTS_PREVIEW_STATEMENT)) {
			activity.contents = activity.contents.replace(
				SUPER_ON_CREATE_CALL,
				`${SUPER_ON_CREATE_CALL}\n    ${DISABLE_RECENTS_PREVIEW_STATEMENT}`
			)
		}
		return activityConfig
	})
}

const config: ExpoConfig = {
	name: 'Wardroom',
	slug: 'wardroom',
	scheme: 'wardroom',
	version: '1.0.0',
	platforms: ['ios', 'android'],
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	primaryColor: PRIMARY_COLOR,
	icon: './app/assets/icon.png',
	locales: {
		en: { ios: getUsageDescriptions(PERMISSION_TEXTS.en) },
		ko: { ios: getUsageDescriptions(PERMISSION_TEXTS.ko) }
	},
	ios: {
		bundleIdentifier: APPLICATION_ID,
		supportsTablet: false,
		infoPlist: {
			...getUsageDescriptions(PERMISSION_TEXTS.en),
			CFBundleAllowMixedLocalizations: true,
			NSAppTransportSecurity: {
				NSAllowsArbitraryLoads: false,
				NSAllowsLocalNetworking: true
			},
			RCTAsyncStorageExcludeFromBackup: true
		}
	},
	android: {
		package: APPLICATION_ID,
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: './app/assets/adaptive-icon.png',
			backgroundColor: PRIMARY_COLOR
		},
		blockedPermissions: [
			'android.permission.READ_MEDIA_IMAGES',
			'android.permission.RECORD_AUDIO',
			'android.permission.SYSTEM_ALERT_WINDOW'
		]
	},
	plugins: [
		['expo-calendar', { remindersPermission: false }],
		['expo-image-picker', { microphonePermission: false }],
		'expo-local-authentication',
		['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
		[
			'expo-notifications',
			{ icon: './app/assets/notification-icon.png', color: PRIMARY_COLOR }
		],
		'expo-secure-store',
		[
			'expo-splash-screen',
			{
				image: './app/assets/splash-icon.png',
				imageWidth: 120,
				backgroundColor: LIGHT_BACKGROUND_COLOR,
				dark: { backgroundColor: DARK_BACKGROUND_COLOR }
			}
		],
		'expo-web-browser'
	]
}

export default withoutRecentsPreview(withAsyncStorageSize(config))
