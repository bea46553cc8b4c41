export { AddPlantScreen as default } from '@/screens/add-plant/AddPlantScreen'
