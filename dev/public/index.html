<!doctype html>
<!-- Expo serves this at "/". It has no body element, to which Expo would append the phone bundle. -->
<meta charset="utf-8" />
<meta name="color-scheme" content="light dark" />
<meta http-equiv="refresh" content="0; url=/phone.html" />
<link rel="icon" href="data:," />
<title>Breezeway</title>
