import { start } from '@/start'
import { Gallery } from './gallery/Gallery'
import { DevFrame } from './panel/DevFrame'
import { isPreview, services } from './services'

const showsGallery = isPreview && location.search.includes('gallery')

start(services, showsGallery ? Gallery : DevFrame)
