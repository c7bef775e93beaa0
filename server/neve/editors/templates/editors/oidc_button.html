{% import "console/ui.html" as ui %}
{% if config.OIDC_ISSUER %}
  {{ ui.link_button(_("Sign in with your organization"), url_for("console.editors.oidc.start_sign_in", next=request.args.get("next")), "secondary", icon="building") }}
{% endif %}
