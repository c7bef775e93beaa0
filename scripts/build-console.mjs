// Bundles the console's scripts, styles and fonts into server/neve/console/static/build/.
