import bulletin from './bulletin.json';
import closures from './closures.json';
import common from './common.json';
import conditions from './conditions.json';
import emergency from './emergency.json';
import glossary from './glossary.json';
import guide from './guide.json';
import map from './map.json';
import offline from './offline.json';
import paywall from './paywall.json';
import photos from './photos.json';
import reports from './reports.json';
import routes from './routes.json';
import settings from './settings.json';
import snowReport from './snowReport.json';
import stations from './stations.json';
import terms from './terms.json';
import weather from './weather.json';
import webcams from './webcams.json';

export default {
  bulletin,
  closures,
  common,
  conditions,
  emergency,
  glossary,
  guide,
  map,
  offline,
  paywall,
  photos,
  reports,
  routes,
  settings,
  snowReport,
  stations,
  terms,
  weather,
  webcams,
};
