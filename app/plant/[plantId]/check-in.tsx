export { CheckInScreen as default } from '@/screens/check-in/CheckInScreen'
