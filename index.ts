import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { initializeApp } from 'firebase/app'
import { getReactNativePersistence } from 'firebase/auth'
import { createElement } from 'react'

import { App } from '@/App'
import { readAppConfiguration } from '@/libs/app-configuration'
import { createFirebaseClients } from '@/libs/firebase/firebase-clients'
import { createNativeDependencies } from '@/libs/native-dependencies'

const { firebaseOptions, contactEmail } = readAppConfiguration()
const firebase = createFirebaseClients(
	initializeApp(firebaseOptions),
	getReactNativePersistence(AsyncStorage)
)
const dependencies = createNativeDependencies(firebase, contactEmail)

registerRootComponent(() => createElement(App, { dependencies }))
