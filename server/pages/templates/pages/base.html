{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Siang</title>
    <link rel="icon" href="{% static 'pages/icon.svg' %}">
    <link rel="stylesheet" href="{% static 'pages/colors.css' %}">
    <link rel="stylesheet" href="{% static 'pages/page.css' %}">
    <link rel="stylesheet" href="{% static 'pages/form.css' %}">
  </head>
  <body>
    <header><img src="{% static 'pages/icon.svg' %}" alt="" width="36" height="36">Siang</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav aria-label="Legal">
        <a href="{% url 'terms' %}">Terms</a>
        <a href="{% url 'privacy' %}">Privacy</a>
        <a href="{% url 'request_deletion' %}">Delete account</a>
      </nav>
    </footer>
  </body>
</html>
