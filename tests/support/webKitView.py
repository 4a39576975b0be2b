"""WebKitGTK, the nearest thing here to an iPhone's WebView. It has no binding for Node, hence this file.

webKitView.py URL             runs each line of input as a script, and prints each message that the page posts
webKitView.py URL PDF PAPER   prints the page to the file PDF; PAPER is JSON, in points
"""
import json
import sys
import threading

import gi

gi.require_version('Gtk', '3.0')
gi.require_version('WebKit2', '4.1')
from gi.repository import GLib, Gtk, WebKit2

BRIDGE = 'window.ReactNativeWebView = { postMessage: (text) => webkit.messageHandlers.app.postMessage(text) }'

url, *printing = sys.argv[1:]
content = WebKit2.UserContentManager()
view = WebKit2.WebView(user_content_manager=content, web_context=WebKit2.WebContext.new_ephemeral())
view.connect('web-process-terminated', lambda *_: Gtk.main_quit())
window = Gtk.OffscreenWindow()
window.add(view)
window.show_all()


def run_scripts():
    for line in sys.stdin:
        GLib.idle_add(view.evaluate_javascript, line, -1, None, None, None, None)
    GLib.idle_add(Gtk.main_quit)


def print_to_file(path, paper):
    settings = Gtk.PrintSettings()
    settings.set_printer('Print to File')
    settings.set('output-file-format', 'pdf')
    settings.set('output-uri', GLib.filename_to_uri(path))
    setup = Gtk.PageSetup()
    setup.set_paper_size(Gtk.PaperSize.new_custom('sheet', 'sheet', paper['width'], paper['height'], Gtk.Unit.POINTS))
    for side, points in paper['margins'].items():
        getattr(setup, f'set_{side}_margin')(points, Gtk.Unit.POINTS)
    operation = WebKit2.PrintOperation(web_view=view, print_settings=settings, page_setup=setup)
    operation.connect('finished', lambda *_: Gtk.main_quit())
    operation.print_()


if printing:
    view.connect(
        'load-changed',
        lambda _, event: event == WebKit2.LoadEvent.FINISHED and print_to_file(printing[0], json.loads(printing[1])),
    )
else:
    content.register_script_message_handler('app')
    content.connect('script-message-received::app', lambda _, sent: print(sent.get_js_value().to_string(), flush=True))
    content.add_script(
        WebKit2.UserScript(BRIDGE, WebKit2.UserContentInjectedFrames.TOP_FRAME, WebKit2.UserScriptInjectionTime.START)
    )
    threading.Thread(target=run_scripts, daemon=True).start()

view.load_uri(url)
Gtk.main()
