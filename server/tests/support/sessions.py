from concurrent.futures import ThreadPoolExecutor


def run_in_other_session(app, function):
    def run_with_context():
        with app.app_context():
            return function()

    with ThreadPoolExecutor() as executor:
        return executor.submit(run_with_context).result()
