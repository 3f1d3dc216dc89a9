def run_command(app, *arguments):
    """Run `flask <arguments>`. An unhandled exception fails the test."""
    return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)
