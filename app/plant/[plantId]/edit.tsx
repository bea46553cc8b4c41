export { EditPlantScreen as default } from '@/screens/edit-plant/EditPlantScreen'
