<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>{% block title %}{% endblock %} · Tablemate</title>
    <link rel="icon" href="{{ url_for('checkout.static', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('checkout.static', filename='checkout.css') }}" />
  </head>
  <body>
    <header>
      <img src="{{ url_for('checkout.static', filename='logo.svg') }}" alt="" />
      Tablemate
    </header>
    {% block content %}{% endblock %}
  </body>
</html>
