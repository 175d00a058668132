import Accessibility from 'lucide-react-native/icons/accessibility'
import Ambulance from 'lucide-react-native/icons/ambulance'
import Atom from 'lucide-react-native/icons/atom'
import Baby from 'lucide-react-native/icons/baby'
import Bone from 'lucide-react-native/icons/bone'
import Brain from 'lucide-react-native/icons/brain'
import BrainCircuit from 'lucide-react-native/icons/brain-circuit'
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business'
import Coffee from 'lucide-react-native/icons/coffee'
import Droplets from 'lucide-react-native/icons/droplets'
import Dumbbell from 'lucide-react-native/icons/dumbbell'
import Ear from 'lucide-react-native/icons/ear'
import Eye from 'lucide-react-native/icons/eye'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Hand from 'lucide-react-native/icons/hand'
import HardHat from 'lucide-react-native/icons/hard-hat'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import HouseHeart from 'lucide-react-native/icons/house-heart'
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart'
import Microscope from 'lucide-react-native/icons/microscope'
import Mountain from 'lucide-react-native/icons/mountain'
import Palette from 'lucide-react-native/icons/palette'
import PiggyBank from 'lucide-react-native/icons/piggy-bank'
import Plane from 'lucide-react-native/icons/plane'
import Radiation from 'lucide-react-native/icons/radiation'
import ScanFace from 'lucide-react-native/icons/scan-face'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Scissors from 'lucide-react-native/icons/scissors'
import ShieldPlus from 'lucide-react-native/icons/shield-plus'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Syringe from 'lucide-react-native/icons/syringe'
import TestTubes from 'lucide-react-native/icons/test-tubes'
import Venus from 'lucide-react-native/icons/venus'
import Wind from 'lucide-react-native/icons/wind'

import type { ClubTopic } from '@core/community/club'
import type { Specialty } from '@core/reference/specialties'

import type { IconComponent, Tone } from '@/components/ui'

interface TonedIcon {
	icon: IconComponent
	tone: Tone
}

export const SPECIALTY_ICONS: Record<Specialty, TonedIcon> = {
	internalMedicine: { icon: Stethoscope, tone: 'success' },
	neurology: { icon: Brain, tone: 'primary' },
	psychiatry: { icon: MessageCircleHeart, tone: 'warning' },
	surgery: { icon: Scissors, tone: 'info' },
	orthopedicSurgery: { icon: Bone, tone: 'warning' },
	neurosurgery: { icon: BrainCircuit, tone: 'primary' },
	cardiothoracicSurgery: { icon: HeartPulse, tone: 'danger' },
	plasticSurgery: { icon: ScanFace, tone: 'info' },
	anesthesiology: { icon: Syringe, tone: 'success' },
	obstetricsAndGynecology: { icon: Venus, tone: 'danger' },
	pediatrics: { icon: Baby, tone: 'warning' },
	ophthalmology: { icon: Eye, tone: 'info' },
	otorhinolaryngology: { icon: Ear, tone: 'primary' },
	dermatology: { icon: Hand, tone: 'warning' },
	urology: { icon: Droplets, tone: 'info' },
	radiology: { icon: ScanLine, tone: 'primary' },
	radiationOncology: { icon: Radiation, tone: 'warning' },
	pathology: { icon: Microscope, tone: 'danger' },
	laboratoryMedicine: { icon: TestTubes, tone: 'success' },
	tuberculosis: { icon: Wind, tone: 'info' },
	rehabilitationMedicine: { icon: Accessibility, tone: 'primary' },
	preventiveMedicine: { icon: ShieldPlus, tone: 'success' },
	familyMedicine: { icon: HouseHeart, tone: 'warning' },
	emergencyMedicine: { icon: Ambulance, tone: 'danger' },
	nuclearMedicine: { icon: Atom, tone: 'info' },
	occupationalMedicine: { icon: HardHat, tone: 'warning' }
}

export const CLUB_TOPIC_ICONS: Record<ClubTopic, TonedIcon> = {
	social: { icon: Coffee, tone: 'primary' },
	study: { icon: GraduationCap, tone: 'danger' },
	research: { icon: FlaskConical, tone: 'info' },
	career: { icon: BriefcaseBusiness, tone: 'primary' },
	outdoors: { icon: Mountain, tone: 'success' },
	sports: { icon: Dumbbell, tone: 'info' },
	family: { icon: Baby, tone: 'warning' },
	arts: { icon: Palette, tone: 'danger' },
	travel: { icon: Plane, tone: 'success' },
	finance: { icon: PiggyBank, tone: 'warning' }
}
