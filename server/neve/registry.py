"""The blueprints and periodic tasks of each package."""

from neve.alpine_forecasts import api as alpine_forecasts_api
from neve.alpine_forecasts import views as alpine_forecasts_views
from neve.api import health
from neve.ates import api as ates_api
from neve.ates import views as ates_views
from neve.bulletins import api as bulletins_api
from neve.bulletins import views as bulletins_views
from neve.closures import api as closures_api
from neve.closures import views as closures_views
from neve.console import tasks as console_tasks
from neve.console import views as console_views
from neve.editors import views as editors_views
from neve.feeds import tasks as feeds_tasks
from neve.feeds import views as feeds_views
from neve.files import api as files_api
from neve.files import tasks as files_tasks
from neve.guide import api as guide_api
from neve.guide import views as guide_views
from neve.map_preview import views as map_preview_views
from neve.maps import tasks as maps_tasks
from neve.maps import views as maps_views
from neve.mountain_range import api as mountain_range_api
from neve.mountain_range import views as mountain_range_views
from neve.photos import views as photos_views
from neve.reports import api as reports_api
from neve.reports import views as reports_views
from neve.routes import api as routes_api
from neve.routes import views as routes_views
from neve.sectors import api as sectors_api
from neve.sectors import views as sectors_views
from neve.snow_reports import api as snow_reports_api
from neve.snow_reports import views as snow_reports_views
from neve.stations import api as stations_api
from neve.stations import views as stations_views
from neve.weather import api as weather_api
from neve.weather import views as weather_views
from neve.webcams import api as webcams_api
from neve.webcams import views as webcams_views

API_BLUEPRINTS = [
    health.blueprint,
    alpine_forecasts_api.blueprint,
    ates_api.blueprint,
    bulletins_api.blueprint,
    closures_api.blueprint,
    files_api.blueprint,
    guide_api.blueprint,
    mountain_range_api.blueprint,
    reports_api.blueprint,
    routes_api.blueprint,
    sectors_api.blueprint,
    snow_reports_api.blueprint,
    stations_api.blueprint,
    weather_api.blueprint,
    webcams_api.blueprint,
]
CONSOLE_BLUEPRINTS = [
    alpine_forecasts_views.blueprint,
    ates_views.blueprint,
    bulletins_views.blueprint,
    closures_views.blueprint,
    console_views.blueprint,
    editors_views.blueprint,
    feeds_views.blueprint,
    guide_views.blueprint,
    map_preview_views.blueprint,
    maps_views.blueprint,
    mountain_range_views.blueprint,
    photos_views.blueprint,
    reports_views.blueprint,
    routes_views.blueprint,
    sectors_views.blueprint,
    snow_reports_views.blueprint,
    stations_views.blueprint,
    weather_views.blueprint,
    webcams_views.blueprint,
]
BEAT_SCHEDULE = {
    **console_tasks.BEAT_SCHEDULE,
    **feeds_tasks.BEAT_SCHEDULE,
    **files_tasks.BEAT_SCHEDULE,
    **maps_tasks.BEAT_SCHEDULE,
}
