{# Replaces the theme switch: Lotbook has only a light theme. #}
