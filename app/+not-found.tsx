export { DeadEnd as default } from '@/navigation/DeadEnd'
