#!/bin/sh
# Restores the output of backup.sh into the empty database at DATABASE_URL and into MEDIA_ROOT.
# Every Lotbook process must be stopped until this script has succeeded.
set -eu

backup_directory=${1:?usage: restore.sh BACKUP_DIRECTORY}
server_directory=$(dirname "$0")/../server

if [ ! -d "$backup_directory/media" ]; then
  echo "BACKUP_DIRECTORY $backup_directory is not a complete backup: media/ is missing" >&2
  exit 1
fi

cp -R "$backup_directory/media/." "$MEDIA_ROOT"
pg_restore --single-transaction --no-owner --no-privileges --dbname "$DATABASE_URL" \
  "$backup_directory/database.dump"

cd "$server_directory"
.venv/bin/python manage.py migrate
.venv/bin/python manage.py finish_restore
