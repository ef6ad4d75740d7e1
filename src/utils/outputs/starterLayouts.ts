import type { CustomFileType } from '../../config/outputKinds';

/** Liquid templates that work with any form, as a start for the administrator's own. */
export const STARTER_LAYOUTS: Record<CustomFileType, string> = {
  text: `{% for form in forms -%}
{{ form.template }}: {{ form.title }}
{% for section in form.sections %}
{{ section.title | upcase }}
{% for field in section.fields -%}
{{ field.label }}: {{ field.text }}
{% endfor -%}
{% endfor %}
{% endfor -%}
`,
  csv: `Form,Title,Work order,Submitted by,Date
{% for form in forms -%}
{{ form.template }},{{ form.title }},{{ form.workOrder }},{{ form.submittedBy }},{{ form.submittedAt | date: "%Y-%m-%d" }}
{% endfor -%}
`,
  json: `[
{%- for form in forms %}
  {
    "form": "{{ form.template }}",
    "workOrder": "{{ form.workOrder }}",
    "answers": {{ form.values | json }}
  }{% unless forloop.last %},{% endunless %}
{%- endfor %}
]
`,
  html: `<!doctype html>
<meta charset="utf-8">
<title>{{ form.template }}</title>
{% for form in forms -%}
<h1>{{ form.template }}: {{ form.title }}</h1>
{% for section in form.sections -%}
<h2>{{ section.title }}</h2>
{% for field in section.fields -%}
<p><b>{{ field.label }}</b> {{ field.text }}</p>
{% endfor -%}
{% endfor -%}
{% endfor -%}
`,
  xml: `<?xml version="1.0" encoding="UTF-8"?>
<jobs>
{%- for form in forms %}
  <job reference="{{ form.workOrder }}">
    <title>{{ form.title }}</title>
    <completedBy>{{ form.submittedBy }}</completedBy>
  </job>
{%- endfor %}
</jobs>
`,
};
