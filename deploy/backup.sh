#!/bin/sh
# Writes the database at DATABASE_URL and the photos in MEDIA_ROOT to a new BACKUP_DIRECTORY.
# The server can keep running.
set -eu

backup_directory=${1:?usage: backup.sh BACKUP_DIRECTORY}

mkdir -m 700 "$backup_directory"
# The database comes first: every photo that the dump refers to is then already on disk.
pg_dump --format custom --file "$backup_directory/database.dump" "$DATABASE_URL"
# The copy is renamed last, so that restore.sh can recognize an interrupted backup.
cp -R "$MEDIA_ROOT/." "$backup_directory/media.partial"
mv "$backup_directory/media.partial" "$backup_directory/media"
