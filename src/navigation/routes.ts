export const routes = {
  today: '/',
  garden: '/garden',
  addPlant: '/add',
  plant: (plantId: string) => `/plant/${plantId}`,
  checkIn: (plantId: string) => `/plant/${plantId}/check-in`,
  history: (plantId: string) => `/plant/${plantId}/history`,
  edit: (plantId: string) => `/plant/${plantId}/edit`,
}
